import { customType, timestamp } from 'drizzle-orm/pg-core';

/** A time to the millisecond, which is all that a Date holds. */
export const instant = () => timestamp({ precision: 3, withTimezone: true });

/** Text that sorts by its bytes, whatever the database's locale. */
export const sortableText = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});
