// A browser has no home screen. The preview draws the widgets at /widgets.html.
export const showOnWidgets = async (): Promise<void> => {};
