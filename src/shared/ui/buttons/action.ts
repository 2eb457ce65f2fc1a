/** A button that a container renders. `label` is the accessible name, where `title` is not distinct. */
export type Action = {title: string; label?: string; onPress: () => void};
