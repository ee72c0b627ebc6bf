import { Icon as AppIcon, type IconName } from '../../../components/ui/Icon';

/** Takes its colour from the text around it. */
export const Icon = ({ name }: { name: IconName }) => (
  <AppIcon name={name} size={18} colour="currentColor" />
);
