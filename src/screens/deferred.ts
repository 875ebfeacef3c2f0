// One entry for all that launch can do without. Several would put what they share back in the first download.
export { BacklogScreen } from './backlog/BacklogScreen';
export { FixTimeSheet } from './fixTime/FixTimeSheet';
export { RemindSheet } from './remind/RemindSheet';
export { SettingsScreen } from './settings/SettingsScreen';
export { StatsScreen } from './stats/StatsScreen';
export { SwitchSheet } from './switch/SwitchSheet';
export { TaskEditSheet } from './taskEdit/TaskEditSheet';
export { TaskTimeSheet } from './taskTime/TaskTimeSheet';
export { warmUpReader } from '../components/due/useDueDraft';
