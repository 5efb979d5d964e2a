export const defaultAddress = location.origin;
