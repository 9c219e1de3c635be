import { taskDraft } from '../drafts';
import * as rule from '../rules';
import { notesField, trimmed } from './fields';

export const taskForm = taskDraft.extend({ title: trimmed(rule.title), notes: notesField });
