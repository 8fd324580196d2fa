create table private.wrong_codes (
  parent_id uuid not null references public.profiles on delete cascade,
  tried_at timestamptz not null default now()
);
create index on private.wrong_codes (parent_id);

create function private.erase_code() returns trigger
language plpgsql set search_path = '' as $$
begin
  new.code := null;
  return new;
end $$;

create trigger erase_code before update of status on public.parent_links
  for each row when (new.status <> 'pending') execute function private.erase_code();

-- Null when the student is not this teacher's. A code that is already pending raises a unique violation.
create function public.create_invite(teacher_id uuid, student_id uuid, code text) returns jsonb
language sql security definer set search_path = '' as $$
  with student as (
    select id from public.students where id = create_invite.student_id and teacher_id = create_invite.teacher_id
  ),
  expired as (
    delete from public.parent_links
    where student_id = (select id from student) and status = 'pending' and expires_at <= now()
  )
  insert into public.parent_links (student_id, code)
  select id, create_invite.code from student
  returning to_jsonb(parent_links);
$$;

-- Returns a refusal where it might raise one, since raising would undo the record of a wrong code.
create function public.redeem_invite(parent_id uuid, code text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  child_id uuid;
begin
  -- The lock makes one account's guesses take turns, so that they are all counted.
  perform from public.profiles where id = parent_id and role = 'parent' for no key update;
  if not found then
    return jsonb_build_object('refusal', 'parents_only');
  end if;

  delete from private.wrong_codes wrong
  where wrong.parent_id = redeem_invite.parent_id and tried_at <= now() - interval '1 hour';
  if (select count(*) from private.wrong_codes wrong where wrong.parent_id = redeem_invite.parent_id) >= 5 then
    return jsonb_build_object('refusal', 'too_many_attempts');
  end if;

  update public.parent_links link
  set parent_id = redeem_invite.parent_id, status = 'active', linked_at = now()
  where link.code = redeem_invite.code and status = 'pending' and expires_at > now()
  returning student_id into child_id;
  if not found then
    insert into private.wrong_codes (parent_id) values (redeem_invite.parent_id);
    return jsonb_build_object('refusal', 'code_invalid');
  end if;

  return jsonb_build_object('student_id', child_id);
exception when unique_violation then
  return jsonb_build_object('refusal', 'already_linked');
end $$;

-- Both trust the id that they are given, so only the Edge Functions, which verify the caller, may call them.
revoke all on function public.create_invite, public.redeem_invite from public, anon, authenticated;
grant execute on function public.create_invite, public.redeem_invite to service_role;
