import { createContext, useContext } from 'react';

export interface ReauthenticationRequest {
  /** At most 50. The token confirms these submissions only. */
  submissionIds: string[];
  /** The path's name, such as "Approve". */
  actionName: string;
  /** What the action applies to, such as a signature and a title. */
  subject?: string;
}

/** Resolves to a reauth token, or to `null` when the user cancels. It shows its own errors. */
export type ConfirmIdentity = (request: ReauthenticationRequest) => Promise<string | null>;

export const ReauthenticationContext = createContext<ConfirmIdentity | null>(null);

export function useReauthentication(): ConfirmIdentity {
  const confirmIdentity = useContext(ReauthenticationContext);
  if (!confirmIdentity) throw new Error('useReauthentication requires a ReauthenticationHost ancestor');
  return confirmIdentity;
}
