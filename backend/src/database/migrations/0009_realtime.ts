export const realtime = `
-- Publishes a DatabaseEvent. PostgreSQL delivers it to every backend process if and when the
-- transaction commits, in commit order, even if the process that wrote it has died by then.
create function publish_event(event json) returns void language sql
  return pg_notify('solapa_events', event::text);

create unlogged table debate_viewers (
  socket_id text not null,
  debate_id bigint not null,
  session_id bigint not null references sessions on delete cascade,
  user_id bigint not null,
  seen_at timestamptz(3) not null default now(),
  primary key (socket_id, debate_id)
);
create index on debate_viewers (debate_id, user_id);
create index on debate_viewers (session_id);

create function publish_answer() returns trigger language plpgsql as $$
begin
  perform publish_event(json_build_object(
    'type', 'answer',
    'isNew', tg_op = 'INSERT',
    'answerId', coalesce(new.id, old.id)::text,
    'debateId', coalesce(new.debate_id, old.debate_id)::text
  ));
  return null;
end $$;
create trigger publish_written_answer after insert or update on contents
  for each row when (new.kind = 'answer') execute function publish_answer();
create trigger publish_deleted_answer after delete on contents
  for each row when (old.kind = 'answer') execute function publish_answer();

create function publish_debate() returns trigger language plpgsql as $$
begin
  perform publish_event(json_build_object('type', 'debate', 'debateId', old.id::text));
  return null;
end $$;
create trigger publish_debate after delete or update of edited_at, hidden_by on contents
  for each row when (old.kind = 'debate') execute function publish_debate();

create function publish_presence() returns trigger language plpgsql as $$
begin
  perform publish_event(json_build_object(
    'type', 'presence', 'debateId', coalesce(new.debate_id, old.debate_id)::text
  ));
  return null;
end $$;
create trigger publish_presence after insert or delete on debate_viewers
  for each row execute function publish_presence();

create function publish_notification() returns trigger language plpgsql as $$
begin
  perform publish_event(json_build_object(
    'type', 'notification', 'notificationId', new.id::text, 'userId', new.user_id::text
  ));
  return null;
end $$;
create trigger publish_notification after insert or update of last_answer_id on notifications
  for each row execute function publish_notification();

create function publish_block() returns trigger language plpgsql as $$
begin
  perform publish_event(json_build_object(
    'type', 'block', 'userIds', array[new.blocker_id::text, new.blocked_id::text]
  ));
  return null;
end $$;
create trigger publish_block after insert on blocks
  for each row execute function publish_block();

create function publish_session_end() returns trigger language plpgsql as $$
begin
  perform publish_event(json_build_object('type', 'sessionEnd', 'sessionId', old.id::text));
  return null;
end $$;
create trigger publish_session_end after delete on sessions
  for each row execute function publish_session_end();
`;
