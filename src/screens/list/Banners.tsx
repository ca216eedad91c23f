import { StyleSheet } from 'react-native';
import { useArranged } from '../../data/arrangedTasks';
import { useCalendar } from '../../data/calendar';
import { useCurrentList, useListStates } from '../../data/listStates';
import { useReminderPermission } from '../../data/reminderPermission';
import { useSettings } from '../../data/stored/settings';
import { memoizeWeak } from '../../lib/collections';
import { CONTROL_RADIUS, GUTTER } from '../../theme/layout';
import { Banner, type BannerProps } from '../../ui/Banner';
import { useSteady } from '../../ui/underTheFinger';
import { REMINDER_OFFER, newsBanner, otherListBanner, statusBanner } from './bannerContent';

function useReminderOffer(): BannerProps | null {
  const today = useCalendar((calendar) => calendar.today);
  const unasked = useReminderPermission(({ permission }) => permission === 'unasked');
  const open = useSettings(({ dismissed }) => !dismissed.includes('reminderBanner')) && unasked;
  return useArranged(({ inToday }) =>
    open && inToday.some(({ due, completed }) => due && due >= today && !completed) ? REMINDER_OFFER : null,
  );
}

/** A banner pushes the rows down, so it comes and goes only when the user pauses. */
function SteadyBanner({ banner }: { banner: BannerProps | null }) {
  const shown = useSteady(banner);
  return shown && <Banner {...shown} style={styles.banner} />;
}

// Selecting the banner, and not the list, spares every tab a render at each edit. A selector must keep its answer.
const [statusOf, newsOf] = [memoizeWeak(statusBanner), memoizeWeak(newsBanner)];
const otherListOf = memoizeWeak(otherListBanner);

export const StatusBanner = () => <SteadyBanner banner={useCurrentList(statusOf)} />;

export function Banners({ coversOtherLists }: { coversOtherLists: boolean }) {
  const news = useCurrentList(newsOf);
  const otherList = useListStates((states) => (coversOtherLists ? otherListOf(states) : null));
  const offer = useReminderOffer();
  return (
    <>
      <StatusBanner />
      <SteadyBanner banner={news ?? otherList ?? offer} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: 4, borderRadius: CONTROL_RADIUS },
});
