export interface CompassReading {
  /** Degrees clockwise from magnetic north. */
  heading: number;
  /** The likely error in degrees. Negative when the sensor cannot tell. */
  accuracy: number;
}

export interface Compass {
  /** Runs the sensor until the result is called. */
  watch(
    onReading: (reading: CompassReading) => void,
    onAbsent: () => void,
  ): () => void;
}
