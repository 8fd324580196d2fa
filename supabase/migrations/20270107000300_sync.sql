-- Revisions ----------------------------------------------------------------------------------------------

-- The student's row stays locked until commit, so revisions become visible in order and a cursor misses none.
-- Null when the student is gone.
create function private.next_revision(student_id uuid) returns bigint
language sql set search_path = '' as $$
  update public.students set revision = revision + 1 where id = student_id returning revision;
$$;

create function private.revise_row() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.revision := private.next_revision(new.student_id);
  return new;
end $$;

create trigger revise before insert or update on public.sessions
  for each row execute function private.revise_row();
create trigger revise before insert or update on public.comments
  for each row execute function private.revise_row();

-- An upsert names every column, so those that never change are put back here.
create function private.revise_student() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.id := old.id;
  new.created_at := old.created_at;
  new.updated_at := now();
  new.revision := old.revision + 1;
  return new;
end $$;

create trigger revise before update on public.students
  for each row when (new.revision = old.revision) execute function private.revise_student();

-- Links are few, so they travel whole with their student and need no revision or tombstone of their own.
create function private.revise_linked_student() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.next_revision(coalesce(new.student_id, old.student_id));
  return null;
end $$;

create trigger revise after insert or update or delete on public.parent_links
  for each row execute function private.revise_linked_student();

-- Last write wins per field ------------------------------------------------------------------------------

create function private.server_time() returns bigint
language sql set search_path = '' as $$
  select (extract(epoch from clock_timestamp()) * 1000)::bigint;
$$;

-- The trigger's argument maps each field to its columns. A tie goes to the later arrival, because two edits
-- from one device can be capped to the same millisecond.
create function private.merge_fields() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  field text;
  field_columns jsonb;
  offered bigint;
  stored bigint;
  merged_stamps jsonb := '{}';
  kept_values jsonb := '{}';
begin
  for field, field_columns in select * from jsonb_each(tg_argv[0]::jsonb) loop
    offered := least(coalesce((new.stamps ->> field)::numeric, 0), private.server_time());
    stored := coalesce((old.stamps ->> field)::bigint, 0);
    if tg_op = 'UPDATE' and offered < stored then
      kept_values := kept_values
        || (select jsonb_object_agg(key, value) from jsonb_each(to_jsonb(old)) where field_columns ? key);
    end if;
    if greatest(offered, stored) > 0 then
      merged_stamps := merged_stamps || jsonb_build_object(field, greatest(offered, stored));
    end if;
  end loop;
  new.stamps := merged_stamps;
  return jsonb_populate_record(new, kept_values);
end $$;

create trigger merge_fields before insert or update on public.profiles
  for each row execute function private.merge_fields(
    '{"display_name": ["display_name"], "language": ["language"], "notifications_enabled": ["notifications_enabled"]}'
  );
create trigger merge_fields
  before insert or update of name, birth_year, halaqa, notes, current_surah, current_ayah, position_set_by, stamps
  on public.students
  for each row execute function private.merge_fields(
    '{"name": ["name"], "birth_year": ["birth_year"], "halaqa": ["halaqa"], "notes": ["notes"],
      "position": ["current_surah", "current_ayah", "position_set_by"]}'
  );
create trigger merge_fields before insert or update of feedback, stamps on public.sessions
  for each row execute function private.merge_fields('{"feedback": ["feedback"]}');

-- Deletes ------------------------------------------------------------------------------------------------

-- A student's tombstone lasts as long as the teacher's account; the others as long as their student.
create table public.tombstones (
  kind text not null check (kind in ('student', 'session', 'comment')),
  id uuid not null,
  teacher_id uuid references public.profiles on delete cascade,
  student_id uuid references public.students on delete cascade,
  revision bigint,
  primary key (kind, id),
  constraint one_owner check (num_nulls(teacher_id, student_id) = 1)
);
create index on public.tombstones (student_id, revision);
create index on public.tombstones (teacher_id);

alter table public.tombstones enable row level security;
revoke all on public.tombstones from anon, authenticated;
grant select on public.tombstones to authenticated, service_role;
create policy "Teachers and parents learn of deletions" on public.tombstones for select to authenticated
  using (student_id = any ((select private.visible_student_ids())::uuid[]));

-- Leaves none when the row goes because its owner went.
create function private.leave_tombstone() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_argv[0] = 'student' then
    insert into public.tombstones (kind, id, teacher_id)
    select tg_argv[0], old.id, id from public.profiles where id = old.teacher_id;
  else
    insert into public.tombstones (kind, id, student_id, revision)
    select tg_argv[0], old.id, id, private.next_revision(id) from public.students where id = old.student_id;
  end if;
  return null;
end $$;

create trigger leave_tombstone after delete on public.students
  for each row execute function private.leave_tombstone('student');
create trigger leave_tombstone after delete on public.sessions
  for each row execute function private.leave_tombstone('session');
create trigger leave_tombstone after delete on public.comments
  for each row execute function private.leave_tombstone('comment');

-- Runs after the insert: a check before it would pass, wait for a racing delete, and then bring the row back.
create function private.refuse_deleted() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if exists (select from public.tombstones where kind = tg_argv[0] and id = new.id) then
    raise exception 'This % was deleted', tg_argv[0] using errcode = 'PT410';
  end if;
  return null;
end $$;

create trigger refuse_deleted after insert on public.students
  for each row execute function private.refuse_deleted('student');
create trigger refuse_deleted after insert on public.sessions
  for each row execute function private.refuse_deleted('session');
create trigger refuse_deleted after insert on public.comments
  for each row execute function private.refuse_deleted('comment');

-- Writes -------------------------------------------------------------------------------------------------

-- With a position_stamp the session also moves the student to its end, unless the position was written later.
create function public.save_session(session jsonb, marks jsonb, position_stamp bigint default null) returns void
language plpgsql security definer set search_path = '' as $$
declare
  sent public.sessions := jsonb_populate_record(null::public.sessions, session);
  student public.students;
  moves_position boolean;
begin
  select * into student from public.students where id = sent.student_id and teacher_id = auth.uid() for no key update;
  if not found then
    raise exception 'Only the student''s teacher can save a session' using errcode = '42501';
  end if;

  moves_position := position_stamp >= coalesce((student.stamps ->> 'position')::bigint, 0);
  if moves_position then
    sent.previous_surah := student.current_surah;
    sent.previous_ayah := student.current_ayah;
    sent.previous_set_by := student.position_set_by;
  end if;

  insert into public.sessions (
    id, student_id, teacher_id, type, start_surah, start_ayah, end_surah, end_ayah,
    ayah_count, word_count, score, grade, feedback, session_note,
    previous_surah, previous_ayah, previous_set_by, stamps, created_at
  ) values (
    sent.id, sent.student_id, auth.uid(), sent.type, sent.start_surah, sent.start_ayah, sent.end_surah, sent.end_ayah,
    sent.ayah_count, sent.word_count, sent.score, sent.grade, sent.feedback, sent.session_note,
    sent.previous_surah, sent.previous_ayah, sent.previous_set_by, sent.stamps, sent.created_at
  ) on conflict (id) do nothing;
  if not found then
    return;
  end if;

  insert into public.error_marks (id, session_id, student_id, surah, ayah, word_index, type, note)
  select coalesce(id, gen_random_uuid()), sent.id, sent.student_id, surah, ayah, word_index, type, note
  from jsonb_populate_recordset(null::public.error_marks, marks);

  if moves_position then
    update public.students
    set current_surah = sent.end_surah, current_ayah = sent.end_ayah, position_set_by = sent.id,
      stamps = jsonb_build_object('position', position_stamp)
    where id = sent.student_id;
  end if;
end $$;

-- Wherever a deleted session's position still stands, the one before it takes its place. The server decides
-- this, because the deleting device may not have heard of a later session.
create function private.undo_position() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform from public.students where id = old.student_id for no key update;
  if found then
    update public.students
    set current_surah = old.previous_surah, current_ayah = old.previous_ayah, position_set_by = old.previous_set_by
    where id = old.student_id and position_set_by = old.id::text;
    update public.sessions
    set previous_surah = old.previous_surah, previous_ayah = old.previous_ayah, previous_set_by = old.previous_set_by
    where student_id = old.student_id and previous_set_by = old.id::text;
  end if;
  return null;
end $$;

create trigger undo_position after delete on public.sessions
  for each row when (old.previous_surah is not null) execute function private.undo_position();

create function public.mark_read(session_id uuid, comment_ids uuid[]) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform from public.students
  where id = (select student_id from public.sessions where id = mark_read.session_id)
    and id = any (private.visible_student_ids())
  for no key update;
  if not found then
    return;
  end if;

  update public.sessions set read_by = read_by || auth.uid()
  where id = mark_read.session_id and auth.uid() <> all (read_by);
  update public.comments set read_by = read_by || auth.uid()
  where comments.session_id = mark_read.session_id and id = any (comment_ids) and auth.uid() <> all (read_by);
end $$;

-- Pull ---------------------------------------------------------------------------------------------------

-- All that one person learns of another. A revoked parent is named only beside comments that remain.
create function private.visible_people() returns table (id uuid, display_name text)
language sql stable security definer set search_path = '' as $$
  select id, display_name from public.profiles
  where id = any (array(
    select teacher_id from public.students where id = any ((select private.visible_student_ids())::uuid[])
    union
    select parent_id from public.parent_links link
    where student_id = any ((select private.visible_student_ids())::uuid[])
      and (
        status = 'active'
        or (select true from public.comments where author_id = link.parent_id and student_id = link.student_id limit 1)
      )
  ));
$$;

-- Both pull calls return one JSON value, which the API's row limit cannot cut short.
create function public.poll(known_digest text default null) returns jsonb
language sql stable set search_path = '' as $$
  with visible as materialized (
    select jsonb_build_object(
      'profile', (select to_jsonb(profiles) - 'push_token' from public.profiles),
      'people', to_jsonb(array(select to_jsonb(person) from private.visible_people() person order by id)),
      'students', to_jsonb(array(
        select jsonb_build_object('id', id, 'revision', revision) from public.students order by id
      ))
    ) as state
  )
  select jsonb_build_object('server_time', private.server_time(), 'digest', digest)
    || case when digest = known_digest then '{}' else state end
  from visible, md5(state::text) as digest;
$$;

-- A page spans page_size revisions, taken from the students in the order asked. No two rows of a student
-- share a revision, so that bounds its rows without counting them.
create function public.pull_changes(cursors jsonb, with_roster boolean default false, page_size integer default 1000)
returns jsonb
language sql stable set search_path = '' set jit = off as $$
  with asked as (
    select student.id, to_jsonb(student) as student, since, student.revision as latest,
      sum(student.revision - since) over (order by place) as revisions_so_far
    from rows from (jsonb_to_recordset(cursors) as (id uuid, revision bigint)) with ordinality as known (id, since, place)
    join public.students student using (id)
  ),
  page as (
    select id, since, until
    from asked, lateral (select (latest - greatest(revisions_so_far - page_size, 0))::bigint as until) bound
    where until > since
  ),
  page_sessions as (
    select changed.* from page, lateral (
      select * from public.sessions where student_id = page.id and revision > since and revision <= until order by revision
    ) changed
    union all
    select newest.* from asked left join page using (id), lateral (
      select * from public.sessions where student_id = asked.id order by created_at desc limit 1
    ) newest
    where with_roster and asked.since = 0 and newest.revision > coalesce(page.until, 0)
  )
  select jsonb_build_object(
    'students', to_jsonb(array(
      select student || jsonb_build_object('links', array(
        select to_jsonb(link) from public.parent_links link where student_id = asked.id and status <> 'revoked'
      ))
      from asked where with_roster or id in (select id from page)
    )),
    'sessions', to_jsonb(array(
      select to_jsonb(page_sessions) || jsonb_build_object('marks', array(
        select to_jsonb(mark) - 'session_id' - 'student_id' from public.error_marks mark
        where session_id = page_sessions.id order by surah, ayah, word_index
      ))
      from page_sessions
    )),
    'comments', to_jsonb(array(
      select to_jsonb(changed) from page, lateral (
        select * from public.comments where student_id = page.id and revision > since and revision <= until order by revision
      ) changed
    )),
    'tombstones', to_jsonb(array(
      select to_jsonb(changed) - 'teacher_id' from page, lateral (
        select * from public.tombstones where student_id = page.id and revision > since and revision <= until order by revision
      ) changed
    )),
    'cursors', to_jsonb(array(select jsonb_build_object('id', id, 'revision', until) from page))
  );
$$;

revoke all on function
  private.next_revision, private.server_time, private.visible_people,
  public.save_session, public.mark_read, public.poll, public.pull_changes
  from public, anon, authenticated;
grant execute on function
  private.server_time, private.visible_people,
  public.save_session, public.mark_read, public.poll, public.pull_changes
  to authenticated;
