export type TabParams = {
  Today: undefined;
  Hourly: undefined;
  Week: undefined;
  Settings: undefined;
  /** A screen of the tab navigator that has no tab. */
  RegionPicker: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends TabParams {}
  }
}
