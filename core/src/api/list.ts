export interface List<Item> {
  items: Item[];
  /** Present while more follows. */
  next?: string;
}
