/** Props that let the arrow keys move between a table's cells. Phones have none. */
export const tableKeys: object = {}
