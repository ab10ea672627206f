import type { components } from '@/lib/api/schema.generated';

type Schemas = components['schemas'];

export type Room = Schemas['Room'];
export type RoomType = Room['type'];
export type Member = Schemas['Member'];
export type Task = Schemas['Task'];
export type ZikirShare = Schemas['ZikirShare'];
/** A room with some or all of its records. Snapshots, responses and events share this shape. */
export type RoomChanges = Schemas['RoomChanges'];
export type RoomState = Schemas['RoomState'];
export type ZikirDeltaResult = Schemas['ZikirDeltaResult'];
export type ErrorBody = Schemas['Error'];
export type ErrorCode = ErrorBody['code'];

export interface TaskAssignment {
  index: number;
  memberId: string;
}

export interface RoomDetails {
  title: string;
  note: string | null;
  /** YYYY-MM-DD. */
  duaDate: string | null;
}

export interface NewRoom extends Partial<RoomDetails> {
  title: string;
  type: RoomType;
  nickname: string;
  zikirText?: string;
  target?: number;
}

export interface ZikirDeltaWrite {
  op: 'zikirDelta';
  /** `memberId` names a person without the app; without it the share is the caller's. */
  payload: { delta: number; memberId?: string };
}

/** An edit that travels with a sequence, and so can be queued and replayed. */
export type RoomWrite =
  | { op: 'claim'; payload: { index?: number } }
  | { op: 'claimBatch'; payload: { indexes: number[] } }
  | { op: 'distribute'; payload: { assignments: TaskAssignment[] } }
  | { op: 'release' | 'complete' | 'reopen'; payload: { index: number } }
  | { op: 'reassign'; payload: TaskAssignment }
  | { op: 'addMember'; payload: { id: string; nickname: string } }
  | { op: 'removeMember'; payload: { memberId: string } }
  | { op: 'edit'; payload: RoomDetails }
  | { op: 'leave' | 'close'; payload: Record<string, never> }
  | ZikirDeltaWrite;

export type WriteResult = RoomState | ZikirDeltaResult;
