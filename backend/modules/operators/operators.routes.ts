import { getRoute, listRoute } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { operators } from './operators.model';
import { addOperator, editOperator } from './operators.service';
import { newOperator, operatorEdits, operatorRecord } from './operators.validation';

export const operatorRoutes = [
  listRoute('/v1/office/operators', operators, {
    summary: 'List operators',
    record: operatorRecord,
  }),
  getRoute('/v1/office/operators/:id', operators, operatorRecord),
  officeRoute('POST /v1/office/operators', {
    summary: 'Add an operator',
    body: newOperator,
    status: 201,
    answer: operatorRecord,
    handle: addOperator,
  }),
  officeRoute('PATCH /v1/office/operators/:id', {
    summary: 'Edit or deactivate an operator, or set a new password',
    body: operatorEdits,
    answer: operatorRecord,
    handle: editOperator,
  }),
];
