export const PHONE_VIEWPORT = {width: 390, height: 844};
export const SMALL_PHONE_VIEWPORT = {width: 320, height: 568};
export const LARGE_PHONE_VIEWPORT = {width: 430, height: 932};
