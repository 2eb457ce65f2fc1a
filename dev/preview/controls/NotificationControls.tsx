import type {Preview} from '../preview';

export const NotificationControls = (_props: {preview: Preview}): null => null;
