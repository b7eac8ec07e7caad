-- The operator's views and actions, described in docs/moderation.md.
-- The schema holds no data, so this file can be loaded again at any time.

begin;

drop schema if exists moderation cascade;
create schema moderation;

create view moderation.developers as
select
  users.id,
  users.display_name,
  users.auth_subject as address,
  case
    when users.status = 'deleted' then 'deleted'
    when users.suspended_at is not null then 'suspended'
    else 'active'
  end as standing,
  (select count(distinct reporter_id)::int from reports where reported_id = users.id) as reported_by,
  (select count(*)::int from blocks where blocked_id = users.id) as blocked_by,
  (select count(*)::int from reports where reporter_id = users.id) as reports_sent,
  users.bio,
  users.approved_days,
  users.due_days,
  users.approvals_given,
  users.reviews_given,
  users.left_early_count,
  users.created_at
from users;

create view moderation.reports as
select
  reports.id,
  reports.created_at,
  reports.handled_at,
  case
    when reports.evidence_id is not null then 'evidence'
    when reports.partnership_id is not null then 'partner'
    else 'listing'
  end as about,
  reports.reason,
  reports.reporter_id,
  reporter.display_name as reporter,
  reports.reported_id,
  reported.display_name as reported,
  reported.standing,
  reported.reported_by,
  reports.app_id,
  reports.package_name,
  apps.name as app_name,
  apps.status as app_status,
  apps.test_link,
  apps.description,
  apps.instructions,
  partnerships.status as swap_status,
  partnerships.note as request_note,
  partnerships.end_reason,
  reports.reporter_days,
  reports.reported_days
from reports
join users as reporter on reporter.id = reports.reporter_id
join moderation.developers as reported on reported.id = reports.reported_id
join apps on apps.id = reports.app_id
left join partnerships on partnerships.id = reports.partnership_id;

create view moderation.open_reports as
select * from moderation.reports where handled_at is null order by created_at;

create view moderation.report_messages as
select
  reports.id as report_id,
  messages.seq,
  messages.sent_at,
  case messages.sender_id when reports.reporter_id then 'reporter' else 'reported' end as sender,
  messages.text
from reports
join messages on messages.partnership_id = reports.partnership_id;

create view moderation.report_evidence as
select
  reports.id as report_id,
  evidence.id is not distinct from reports.evidence_id as is_reported,
  case evidence.tester_id when reports.reporter_id then 'reporter' else 'reported' end as tester,
  evidence.day_number,
  evidence.submitted_at,
  evidence.state,
  evidence.note,
  evidence.reject_reason,
  evidence.image_refs
from reports
join evidence on evidence.partnership_id = reports.partnership_id;

-- Each action answers with what it acted on, and fails on an id that matches nothing.

create function moderation.unlist_app(app_id uuid, out unlisted text) language plpgsql as $$
begin
  update apps set status = 'unlisted' where id = app_id returning name into unlisted;
  if not found then raise 'No app has the id %', app_id; end if;
  update app_ranks set listed = false where id = app_id;
end $$;

create function moderation.suspend(user_id uuid, out suspended text) language plpgsql as $$
begin
  update users set suspended_at = coalesce(suspended_at, now()) where id = user_id
  returning display_name into suspended;
  if not found then raise 'No developer has the id %', user_id; end if;
end $$;

create function moderation.restore(user_id uuid, out restored text) language plpgsql as $$
begin
  update users set suspended_at = null where id = user_id returning display_name into restored;
  if not found then raise 'No developer has the id %', user_id; end if;
end $$;

create function moderation.close_report(report_id uuid, out closed text) language plpgsql as $$
begin
  update reports set handled_at = coalesce(handled_at, now()) where id = report_id
  returning reason into closed;
  if not found then raise 'No report has the id %', report_id; end if;
end $$;

commit;
