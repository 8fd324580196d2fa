-- Helpers and bookkeeping that the API does not serve.
create schema private;

create domain public.surah_number as smallint check (value between 1 and 114);

-- The longest surah has 285 ayahs in Qaloon. Each surah's own count is checked by the app, which holds the text.
create domain public.ayah_number as smallint check (value between 1 and 285);

create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  role text not null check (role in ('teacher', 'parent')),
  display_name text not null check (char_length(display_name) <= 60 and display_name ~ '\S'),
  language text not null check (language in ('ar', 'en')),
  notifications_enabled boolean not null default true,
  push_token text unique check (char_length(push_token) between 1 and 2000),
  stamps jsonb not null default '{}',
  created_at timestamptz not null default now()
);

create table public.students (
  id uuid primary key,
  teacher_id uuid not null references public.profiles on delete cascade,
  name text not null check (char_length(name) <= 60 and name ~ '\S'),
  birth_year smallint check (birth_year between 1900 and 2100),
  halaqa text check (char_length(halaqa) <= 60),
  notes text check (char_length(notes) <= 2000),
  current_surah public.surah_number not null default 1,
  current_ayah public.ayah_number not null default 1,
  -- The id of the session that earned the position, 'teacher' when it was typed in, or null for a new student.
  position_set_by text check (char_length(position_set_by) <= 36),
  stamps jsonb not null default '{}',
  -- Counts the writes to this student and to everything under it.
  revision bigint not null default 1,
  created_at timestamptz not null default now() check (isfinite(created_at)),
  updated_at timestamptz not null default now(),
  unique (teacher_id, id)
);

create table public.parent_links (
  id uuid primary key default gen_random_uuid(),
  student_id uuid not null references public.students on delete cascade,
  parent_id uuid references public.profiles on delete cascade,
  code text unique check (code ~ '^[A-HJ-NP-Z2-9]{6}$'),
  status text not null default 'pending' check (status in ('pending', 'active', 'revoked')),
  expires_at timestamptz not null default now() + interval '7 days',
  linked_at timestamptz,
  -- A used or revoked code is erased, so no row that a parent can read holds one.
  constraint code_only_while_pending check ((status = 'pending') = (code is not null)),
  constraint active_link_has_parent check (status <> 'active' or num_nulls(parent_id, linked_at) = 0)
);
create index on public.parent_links (student_id);
create index on public.parent_links (parent_id);
create unique index one_active_link on public.parent_links (parent_id, student_id) where status = 'active';

create table public.sessions (
  id uuid primary key,
  student_id uuid not null,
  teacher_id uuid not null,
  type text not null check (type in ('memorization', 'review')),
  start_surah public.surah_number not null,
  start_ayah public.ayah_number not null,
  end_surah public.surah_number not null,
  end_ayah public.ayah_number not null,
  ayah_count integer not null check (ayah_count > 0),
  word_count integer not null check (word_count > 0),
  score smallint not null check (score between 0 and 100),
  grade text not null check (grade in ('excellent', 'very_good', 'good', 'weak', 'repeat')),
  feedback text check (char_length(feedback) <= 2000),
  session_note text check (char_length(session_note) <= 2000),
  -- Where the student stood before this session moved the position, so that deleting it can move it back.
  previous_surah public.surah_number,
  previous_ayah public.ayah_number,
  previous_set_by text check (char_length(previous_set_by) <= 36),
  read_by uuid[] not null default '{}',
  stamps jsonb not null default '{}',
  revision bigint not null default 0,
  created_at timestamptz not null check (isfinite(created_at)),
  received_at timestamptz not null default now(),
  foreign key (teacher_id, student_id) references public.students (teacher_id, id) on delete cascade,
  unique (id, student_id),
  constraint range_runs_forward check ((start_surah, start_ayah) <= (end_surah, end_ayah)),
  constraint range_within_ten_surahs check (end_surah - start_surah < 10),
  constraint previous_position_whole check (num_nulls(previous_surah, previous_ayah) <> 1)
);
create index on public.sessions (student_id, revision);
create index on public.sessions (student_id, created_at);

-- Marks and comments repeat their session's student, so that their row rules need no join.
create table public.error_marks (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null,
  student_id uuid not null,
  surah public.surah_number not null,
  ayah public.ayah_number not null,
  word_index smallint not null check (word_index >= 0),
  type text not null check (type in ('forgetting', 'wrong_word', 'tajweed', 'hesitation')),
  note text check (char_length(note) <= 500),
  foreign key (session_id, student_id) references public.sessions (id, student_id) on delete cascade,
  constraint one_mark_per_word unique (session_id, surah, ayah, word_index)
);

create table public.comments (
  id uuid primary key,
  session_id uuid not null,
  student_id uuid not null,
  author_id uuid not null references public.profiles on delete cascade,
  body text not null check (char_length(body) <= 500 and body ~ '\S'),
  read_by uuid[] not null default '{}',
  revision bigint not null default 0,
  created_at timestamptz not null default now() check (isfinite(created_at)),
  foreign key (session_id, student_id) references public.sessions (id, student_id) on delete cascade
);
create index on public.comments (student_id, revision);
create index on public.comments (session_id);
create index on public.comments (author_id, student_id);
