import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props {
  advice: string;
  label: string;
  leave(): Promise<void>;
}

export function LeaveWithOffice({ advice, label, leave }: Props) {
  const action = useAction({ showsOwnErrors: true });
  const failure = action.errorFor();
  return (
    <>
      <Text variant="small" muted>
        {advice}
      </Text>
      {failure && <Notice tone="danger" title={failure.message} />}
      <Button kind="plain" label={label} busy={action.busy} onPress={() => action.run(leave)} />
    </>
  );
}
