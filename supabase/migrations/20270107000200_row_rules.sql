-- Rules compare against an array of ids in a subselect, which Postgres computes once per query.
-- A function called for each row would make every query as slow as the table is large.

create function private.own_student_ids() returns uuid[]
language sql stable security definer set search_path = '' as $$
  select array(select id from public.students where teacher_id = auth.uid());
$$;

create function private.linked_student_ids() returns uuid[]
language sql stable security definer set search_path = '' as $$
  select array(select student_id from public.parent_links where parent_id = auth.uid() and status = 'active');
$$;

create function private.visible_student_ids() returns uuid[]
language sql stable set search_path = '' as $$
  select private.own_student_ids() || private.linked_student_ids();
$$;

grant usage on schema private to authenticated;
revoke all on function private.own_student_ids, private.linked_student_ids, private.visible_student_ids from public;
grant execute on function private.own_student_ids, private.linked_student_ids, private.visible_student_ids to authenticated;

revoke all
  on public.profiles, public.students, public.parent_links, public.sessions, public.error_marks, public.comments
  from anon, authenticated;
grant select, insert, update, delete
  on public.profiles, public.students, public.parent_links, public.sessions, public.error_marks, public.comments
  to service_role;

alter table public.profiles enable row level security;
grant select,
  insert (id, role, display_name, language, notifications_enabled, stamps),
  update (display_name, language, notifications_enabled, stamps)
  on public.profiles to authenticated;
create policy "People keep their own profile" on public.profiles for all to authenticated
  using (id = (select auth.uid()));

alter table public.students enable row level security;
grant select, delete,
  insert (id, teacher_id, name, birth_year, halaqa, notes, current_surah, current_ayah, position_set_by, stamps, created_at),
  update (id, teacher_id, name, birth_year, halaqa, notes, current_surah, current_ayah, position_set_by, stamps, created_at)
  on public.students to authenticated;
create policy "Teachers keep their students" on public.students for all to authenticated
  using (teacher_id = (select auth.uid()))
  with check (teacher_id = (select id from public.profiles where id = auth.uid() and role = 'teacher'));
create policy "Parents read their children" on public.students for select to authenticated
  using (id = any ((select private.linked_student_ids())::uuid[]));

alter table public.parent_links enable row level security;
grant select, update (status) on public.parent_links to authenticated;
create policy "Teachers read their students' links" on public.parent_links for select to authenticated
  using (student_id = any ((select private.own_student_ids())::uuid[]));
create policy "Parents read their children's active links" on public.parent_links for select to authenticated
  using (status = 'active' and student_id = any ((select private.linked_student_ids())::uuid[]));
create policy "Teachers revoke links" on public.parent_links for update to authenticated
  using (student_id = any ((select private.own_student_ids())::uuid[]))
  with check (status = 'revoked');

-- Sessions and marks are inserted only together, by save_session.
alter table public.sessions enable row level security;
grant select, delete, update (feedback, stamps) on public.sessions to authenticated;
create policy "Teachers and parents read sessions" on public.sessions for select to authenticated
  using (student_id = any ((select private.visible_student_ids())::uuid[]));
create policy "Teachers edit feedback" on public.sessions for update to authenticated
  using (teacher_id = (select auth.uid()));
create policy "Teachers delete sessions" on public.sessions for delete to authenticated
  using (teacher_id = (select auth.uid()));

alter table public.error_marks enable row level security;
grant select on public.error_marks to authenticated;
create policy "Teachers and parents read marks" on public.error_marks for select to authenticated
  using (student_id = any ((select private.visible_student_ids())::uuid[]));

alter table public.comments enable row level security;
grant select, delete, insert (id, session_id, student_id, author_id, body, created_at)
  on public.comments to authenticated;
create policy "Teachers and parents read comments" on public.comments for select to authenticated
  using (student_id = any ((select private.visible_student_ids())::uuid[]));
create policy "Teachers and parents comment in their own name" on public.comments for insert to authenticated
  with check (author_id = (select auth.uid()) and student_id = any ((select private.visible_student_ids())::uuid[]));
create policy "Authors delete their comments" on public.comments for delete to authenticated
  using (author_id = (select auth.uid()));
