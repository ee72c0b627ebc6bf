import { render, screen } from '@testing-library/react-native';

import { Field } from '../../components/ui/Field';

test('notes in a form grow and do not scroll, so that iOS keeps the caret above the keyboard', () => {
  render(<Field label="Notes" multiline />);
  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
  expect(screen.getByLabelText('Notes')).not.toHaveStyle({ maxHeight: 160 });
});

test('the reply box, which is in no scrolling form, stops growing and scrolls', () => {
  render(<Field aria-label="Reply" multiline />);
  expect(screen.getByLabelText('Reply')).toHaveProp('scrollEnabled', true);
  expect(screen.getByLabelText('Reply')).toHaveStyle({ maxHeight: 160 });
});
