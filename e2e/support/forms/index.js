// Every form, for forms_every-form.spec.js. A file with two uses, such as adding and editing, has a row for each.
//
// form       its file under app/src/scenes
// use        what the row does with it
// who        'admin' unless given
// setUp      makes the records that it needs. What it returns is added to the firm, which the other functions are given
// path       where it is, under /app/; `taps` then opens it
// enter      { label: text, or a step from steps.js }
// save       its button, 'Save' unless given; `confirm` is the button of any question that follows
// stored     reads the records that it makes or changes, of which there must be one; `saved` is what that then holds
// change     { enter, saved } for a second save, or { enter, refused } where what was stored cannot be corrected.
//            `thenTap` is a button that the form needs before it saves over the first
// queued     it saves to the outbox and closes, so there is no second save, unless `change.reopen` is a button that opens it again
// opensRecord  it opens what it made once it knows, so there is no second save
// dates      { label: the stored field, or null not to save it } for each date; `upcoming` is the same for those that mean the next such day
// colleague  for an edit: `other` changes another field, to `kept`, and `same` changes the one in `enter`.
//            `keepMine` names that button if it is not the kit's; `refused` is the message if there is none
//
// A form that stores nothing says why in `storesNothing`, and needs only `path` and any `dates`.
// One that makes a session instead of a record has its own steps: see signIn.js.
import assets from './assets.js';
import holiday from './holiday.js';
import hours from './hours.js';
import jobs from './jobs.js';
import pay from './pay.js';
import people from './people.js';
import signIn from './signIn.js';

export const FORMS = [...jobs, ...assets, ...people, ...hours, ...holiday, ...pay, ...signIn];
