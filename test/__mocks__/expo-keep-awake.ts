export const activeTags = new Set<string>();

export const activateKeepAwakeAsync = async (tag: string) => void activeTags.add(tag);
export const deactivateKeepAwake = async (tag: string) => void activeTags.delete(tag);
