import { ScrollView, StyleSheet, View } from 'react-native';

// Jest performs no layout, and sheets, lists and charts stay empty until they are measured.
const SCREEN_SIZE = { width: 390, height: 844 };

/** Returns the numeric dimensions of `style`, and those of the screen for the others. */
function getFrame(style) {
  const { width, height } = StyleSheet.flatten(style) ?? {};
  return {
    x: 0,
    y: 0,
    width: typeof width === 'number' ? width : SCREEN_SIZE.width,
    height: typeof height === 'number' ? height : SCREEN_SIZE.height,
  };
}

function emitLayoutEvents() {
  const layout = getFrame(this.props.style);
  this.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
  // The sheet's handler is a no-op until the effects of its ancestors have run.
  if (this.props.onContentSizeChange)
    setTimeout(this.props.onContentSizeChange, 0, layout.width, layout.height);
}

// React Native's Jest preset replaces both with class components.
View.prototype.componentDidMount = emitLayoutEvents;
ScrollView.prototype.componentDidMount = emitLayoutEvents;
View.prototype.getBoundingClientRect = function () {
  return getFrame(this.props.style);
};

// FlashList measures synchronously. This is its own Jest setup, without the export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 40 }),
  };
});
