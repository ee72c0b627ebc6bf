import { useState } from 'react';

import { Screen } from '../../components/shell/Screen';
import { useDiscardGuard } from '../../components/shell/useDiscardGuard';
import { AddressSuggestions } from '../../components/tasks/AddressSuggestions';
import { Button } from '../../components/ui/Button';
import { Choices } from '../../components/ui/Choices';
import { Field } from '../../components/ui/Field';
import { useServices } from '../../contexts/ServicesContext';
import type { Coordinates, TaskType } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import type { AddressSuggestion } from '../../domain/wire';
import { useAction } from '../../hooks/useAction';
import { useWorkday } from '../../hooks/useAppStore';
import { degrees } from '../../utils/format';
import { TASK_TYPE_LABELS } from '../../utils/labels';

const BLANK = { customerName: '', address: '', containerSize: '', orderRef: '', instructions: '' };

export function NewTaskScreen() {
  const { tasks, freshPosition, stores } = useServices();
  const [saving, locating] = [useAction(), useAction()];
  const [text, setText] = useState(BLANK);
  const [type, setType] = useState<TaskType>('skip_collection');
  const [picked, setPicked] = useState<AddressSuggestion | null>(null);
  const [here, setHere] = useState<Coordinates | null>(null);
  const leave = useDiscardGuard(Object.values(text).some(Boolean));
  // A known site's pin holds only while the address is still that site's.
  const site = picked?.address === text.address ? picked : null;

  const field = (name: keyof typeof BLANK) => ({
    value: text[name],
    onChangeText: (value: string) => setText((current) => ({ ...current, [name]: value })),
    error: saving.errorFor(name),
  });

  function pick(suggestion: AddressSuggestion) {
    const typedName = text.customerName === picked?.customerName ? '' : text.customerName.trim();
    setPicked(suggestion);
    setHere(null);
    setText({
      ...text,
      address: suggestion.address,
      customerName: typedName || suggestion.customerName,
    });
  }

  async function pinHere() {
    const position = await freshPosition();
    if (!position) throw new Refusal('no_position', 'No GPS position yet. Type the address.');
    setHere(position);
  }

  async function save() {
    const { lat = null, lng = null } = here ?? site ?? {};
    const address = text.address.trim() || (here ? degrees(here) : '');
    await tasks.create({ ...text, type, address, lat, lng, pinnedByDriver: here !== null });
    stores.toast.setState({
      toast: { tone: 'success', text: 'Task added to the end of your list.' },
    });
    leave();
  }

  return (
    <Screen
      back
      title="New task"
      subtitle={useWorkday().vehicle?.registration}
      footer={<Button label="Save task" onPress={() => saving.run(save)} />}
    >
      <Field
        label="Customer"
        icon="business-outline"
        autoCapitalize="words"
        {...field('customerName')}
      />
      <Field
        label="Address"
        icon="search"
        placeholder="Search or type"
        autoCorrect={false}
        hint={here ? `Pinned where you are: ${degrees(here)}` : undefined}
        {...field('address')}
      />
      {!site && text.address.trim().length >= 2 && (
        <AddressSuggestions query={text.address} onPick={pick} />
      )}
      {here ? (
        <Button kind="plain" icon="close" label="Remove the pin" onPress={() => setHere(null)} />
      ) : (
        <Button
          kind="plain"
          icon="locate"
          label="Use current position"
          busy={locating.busy}
          onPress={() => locating.run(pinHere)}
        />
      )}
      <Choices label="Type" options={TASK_TYPE_LABELS} value={type} onChange={setType} />
      <Field
        label="Container size (optional)"
        icon="resize-outline"
        placeholder="8 yd, 1100 L"
        {...field('containerSize')}
      />
      <Field
        label="Order reference (optional)"
        icon="pricetag-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        {...field('orderRef')}
      />
      <Field label="Notes (optional)" multiline {...field('instructions')} />
    </Screen>
  );
}
