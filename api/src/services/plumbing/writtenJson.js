/** A reply's data that is JSON already, for when many callers share the work of writing it. */
export class WrittenJson {
  constructor(text) {
    this.text = text;
  }
}
