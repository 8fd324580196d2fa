-- A token names a device, so it moves to whoever signed in on that device last.
create function public.register_push_token(token text) returns void
language sql security definer set search_path = '' as $$
  update public.profiles set push_token = null where push_token = token and id <> auth.uid();
  update public.profiles set push_token = token where id = auth.uid();
$$;

-- Signing out on one device leaves in place a token that another has registered since.
create function public.withdraw_push_token(token text) returns void
language sql security definer set search_path = '' as $$
  update public.profiles set push_token = null where id = auth.uid() and push_token = token;
$$;

revoke all on function public.register_push_token, public.withdraw_push_token from public, anon;
grant execute on function public.register_push_token, public.withdraw_push_token to authenticated;

-- A row is claimed before its push is sent and settled after, so that racing calls send it once.
create table private.notifications (
  session_id uuid not null references public.sessions on delete cascade,
  parent_id uuid not null references public.profiles on delete cascade,
  claimed_until timestamptz not null default now() + interval '1 minute',
  -- Null while the push is still owed.
  outcome text check (outcome in ('sent', 'no_gateway', 'token_gone')),
  primary key (session_id, parent_id)
);
create index on private.notifications (parent_id);

-- Claims the pushes that a session still owes. `owed` also counts those that another call holds: that call
-- may yet fail, so this one cannot report success. Null when the session is another teacher's.
create function public.claim_notifications(teacher_id uuid, session_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  with owed as (
    select parent.id as parent_id, parent.push_token, parent.language,
      student.id as student_id, student.name as student_name, session.type as session_type
    from public.sessions session
    join public.students student on student.id = session.student_id
    join public.parent_links link on link.student_id = student.id
    join public.profiles parent on parent.id = link.parent_id
    where session.id = claim_notifications.session_id and session.teacher_id = claim_notifications.teacher_id
      and link.status = 'active' and link.linked_at <= session.received_at
      and parent.notifications_enabled and parent.push_token is not null
      and not exists (
        select from private.notifications done
        where done.session_id = session.id and done.parent_id = parent.id and outcome is not null
      )
  ),
  claimed as (
    insert into private.notifications (session_id, parent_id)
    select claim_notifications.session_id, parent_id from owed order by parent_id
    on conflict (session_id, parent_id) do update set claimed_until = excluded.claimed_until
    where notifications.outcome is null and notifications.claimed_until <= now()
    returning parent_id
  )
  select jsonb_build_object(
    'owed', (select count(*) from owed),
    'claimed', array(select to_jsonb(owed) from owed join claimed using (parent_id))
  )
  where not exists (
    select from public.sessions session
    where id = claim_notifications.session_id and session.teacher_id <> claim_notifications.teacher_id
  );
$$;

create function public.settle_notification(session_id uuid, parent_id uuid, outcome text) returns void
language sql security definer set search_path = '' as $$
  update private.notifications set outcome = nullif(settle_notification.outcome, 'failed'), claimed_until = now()
  where session_id = settle_notification.session_id and parent_id = settle_notification.parent_id and outcome is null;
$$;

revoke all on function public.claim_notifications, public.settle_notification from public, anon, authenticated;
grant execute on function public.claim_notifications, public.settle_notification to service_role;

-- Those of the sessions whose push to the caller a gateway accepted, so that the app does not announce them again.
create function public.pushed_sessions(session_ids uuid[]) returns jsonb
language sql stable security definer set search_path = '' as $$
  select to_jsonb(array(
    select session_id from private.notifications
    where parent_id = auth.uid() and session_id = any (session_ids) and outcome = 'sent'
  ));
$$;

revoke all on function public.pushed_sessions from public, anon;
grant execute on function public.pushed_sessions to authenticated;
