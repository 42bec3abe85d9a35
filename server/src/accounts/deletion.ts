import { eq } from 'drizzle-orm';
import { dropSignInCodes } from '../auth/signInCodes';
import type { Scope } from '../storage/scope';
import { addToDeletedList } from './deletedList';
import { users } from './tables';

/** The user's key is in their row, and every other row of theirs goes with it by cascade. */
export async function deleteAccount({ services, userId, vault, db }: Scope): Promise<void> {
  await addToDeletedList(services.config, [userId]);
  const [user] = await db.delete(users).where(eq(users.id, userId)).returning();
  const email = user && vault.tryOpen(users, user)?.email;
  if (email) await dropSignInCodes(services, email);
}
