// How a phone loses nothing when the server loses something. The engine sees to rollbacks (rollback.ts). Its caller must:
//
// 1. Call `clearMillRows(books)` on `member_removed`, and when staff sign in as the same user and have no seat in that
//    mill. After a new invite to it, the same books sync as before.
// 2. When a sign-in leads to another mill that takes the old one's place, open that mill's books in a new file, sync
//    them, and call `carryIntoNewMill(earlier, books)`. Then discard `earlier`. The Owner and staff may do so in any order.

export { carryIntoNewMill, continuesMill } from './carry';
export { clearMillRows } from './ownWork';
