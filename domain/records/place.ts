export interface Coordinates {
  lat: number;
  lng: number;
}

/** Where something happened. Both values are null when the place is not known. */
export interface Place {
  lat: number | null;
  lng: number | null;
}
