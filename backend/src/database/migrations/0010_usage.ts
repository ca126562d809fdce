export const usage = `
-- Neither table has a reader, device or address, nor a time finer than the day.
create table usage_counts (
  day date not null,
  kind text not null check (kind in ('screen', 'search', 'empty_search')),
  name text not null,
  count integer not null,
  primary key (kind, day, name)
);

create table crash_reports (
  day date not null default current_date,
  message text not null,
  stack text,
  platform text not null
);
`;
