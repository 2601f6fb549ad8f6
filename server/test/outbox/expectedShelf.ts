/** The shelf that these edits should leave, newest first, worked out without the product's code. */
export function expectedShelf(edits) {
  let items = [];
  const knownAs = id => items.find(item => item.ids.includes(id));

  for (const {id, action, albumId, swipeId, itemId, listened} of edits) {
    if (action === 'keep' || action === 'add') {
      if (!items.some(item => item.albumId === albumId)) {
        items.unshift({albumId, ids: [], undone: [], listened: false});
      }
      items.find(item => item.albumId === albumId).ids.push(id);
    } else if (action === 'undo') {
      knownAs(swipeId)?.undone.push(swipeId);
      items = items.filter(item => item.undone.length < item.ids.length);
    } else if (action === 'remove') {
      items = items.filter(item => item !== knownAs(itemId));
    } else if (action === 'listened' && knownAs(itemId)) {
      knownAs(itemId).listened = listened;
    }
  }
  return items.map(item => [item.ids[0], item.albumId, item.listened]);
}
