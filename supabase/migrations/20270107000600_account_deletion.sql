-- Foreign keys take an account's rows with it. Its id in other people's read_by lists needs this.
create function private.forget_reader() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  children uuid[] := array(select student_id from public.parent_links where parent_id = old.id);
begin
  update public.sessions set read_by = array_remove(read_by, old.id)
  where student_id = any (children) and old.id = any (read_by);
  update public.comments set read_by = array_remove(read_by, old.id)
  where student_id = any (children) and old.id = any (read_by) and author_id <> old.id;
  return old;
end $$;

create trigger forget_reader before delete on public.profiles
  for each row execute function private.forget_reader();

create function public.delete_account() returns void
language sql security definer set search_path = '' as $$
  -- The sign-in log holds the email address and has no foreign key.
  delete from auth.audit_log_entries where payload::jsonb ->> 'actor_id' = auth.uid()::text;
  delete from auth.users where id = auth.uid();
$$;

revoke all on function public.delete_account from public, anon;
grant execute on function public.delete_account to authenticated;

-- A deleted account's other devices can no longer sign in, yet must tell deletion, which erases their copy,
-- from a lapsed sign-in, which keeps it. So this answers signed-out callers too.
create function public.account_is_deleted(account_id uuid) returns boolean
language sql stable strict security definer set search_path = '' as $$
  select not exists (select from auth.users where id = account_id);
$$;

revoke all on function public.account_is_deleted from public;
grant execute on function public.account_is_deleted to anon, authenticated;
