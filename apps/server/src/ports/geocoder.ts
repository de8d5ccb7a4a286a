export type Geocoder = object;
