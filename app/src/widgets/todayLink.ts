/** What a tap on a widget opens. Both native projects register its scheme. */
export const TODAY_LINK = 'weatherprep://today';
