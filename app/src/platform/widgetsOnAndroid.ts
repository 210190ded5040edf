export {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
