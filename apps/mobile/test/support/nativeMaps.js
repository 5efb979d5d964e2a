const { createElement, useEffect, useImperativeHandle } = require("react");
const { View } = require("react-native");

/** What the app has asked of the provider's map. */
const provider = { getsReady: true, mounts: 0, region: undefined, markerRenders: [] };

function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => (provider.region = region) }));
  useEffect(() => {
    provider.mounts++;
    if (provider.getsReady) {
      props.onMapReady();
    }
  }, []);
  return createElement(View, props, provider.getsReady && props.children);
}

function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ hideCallout() {} }));
  provider.markerRenders.push(props.testID);
  return createElement(View, props);
}

module.exports = { __esModule: true, default: MapView, Marker, Polyline: View, provider };
