export interface Operator {
  id: string;
  companyId: string;
  name: string;
  email: string;
  active: boolean;
}
