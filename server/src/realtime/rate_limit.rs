use tokio::time::Instant;

const BURST_FRAME_COUNT: f64 = 100.0;
const FRAMES_PER_SECOND: f64 = 20.0;

/// A token bucket for the frames that one socket receives.
pub struct FrameRateLimit {
    token_count: f64,
    refilled_at: Instant,
}

impl FrameRateLimit {
    pub fn new(now: Instant) -> Self {
        Self {
            token_count: BURST_FRAME_COUNT,
            refilled_at: now,
        }
    }

    pub fn try_acquire(&mut self, now: Instant) -> bool {
        let refill = now.duration_since(self.refilled_at).as_secs_f64() * FRAMES_PER_SECOND;
        self.token_count = (self.token_count + refill).min(BURST_FRAME_COUNT);
        self.refilled_at = now;
        if self.token_count < 1.0 {
            return false;
        }
        self.token_count -= 1.0;
        true
    }
}

#[cfg(test)]
mod tests {
    use std::time::Duration;

    use super::*;

    fn count_accepted_frames(limit: &mut FrameRateLimit, now: Instant) -> usize {
        (0..1_000).filter(|_| limit.try_acquire(now)).count()
    }

    #[test]
    fn accepts_one_burst() {
        let now = Instant::now();
        assert_eq!(count_accepted_frames(&mut FrameRateLimit::new(now), now), 100);
    }

    #[test]
    fn refills_at_the_steady_rate() {
        let now = Instant::now();
        let mut limit = FrameRateLimit::new(now);
        count_accepted_frames(&mut limit, now);

        assert_eq!(
            count_accepted_frames(&mut limit, now + Duration::from_secs(1)),
            20
        );
    }
}
