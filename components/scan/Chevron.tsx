import { Icon } from '../ui/Icon';
import { colours } from '../ui/theme/tokens';

/** Ends a row that leads on. */
export const Chevron = () => <Icon name="chevron-forward" colour={colours.muted} />;
