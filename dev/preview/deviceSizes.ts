/** In points. */
export const DEVICE_SIZES = {
  phone: {width: 390, height: 844},
  smallPhone: {width: 320, height: 568},
  tablet: {width: 1080, height: 810},
  tabletPortrait: {width: 768, height: 1024},
};
