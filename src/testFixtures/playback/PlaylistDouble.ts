import { BYTES_PER_MS } from "@/src/domain/audioFormat";

const LOAD_DURATION_MS = 40;

/** What expo-audio's playlist does alike on iOS and Android. See docs/playback.md for the rest. */
export class PlaylistDouble {
  uris = [];
  index = 0;
  positionMs = 0;
  rate = 1;
  /** Whether the player would be audible once its track has loaded. */
  shouldPlay = false;
  loadRemainingMs = 0;
  /** Undefined until the current track has loaded. */
  audio = undefined;
  isEnded = false;
  isReleased = false;
  lockScreenMetadata = null;
  registrationCount = 0;
  listeners = new Set();
  msSinceStatus = 0;

  constructor({ loop, updateInterval }, readUri) {
    this.loopMode = loop;
    this.updateInterval = updateInterval;
    this.readUri = readUri;
  }

  get isAudible() {
    return this.shouldPlay && this.audio !== undefined && !this.isEnded && !this.isReleased;
  }

  get durationMs() {
    return (this.audio?.length ?? 0) / BYTES_PER_MS;
  }

  get currentTime() {
    return this.positionMs / 1000;
  }

  get currentStatus() {
    this.assertAllocated();
    return {
      currentIndex: this.index,
      trackCount: this.uris.length,
      currentTime: this.currentTime,
      duration: this.durationMs / 1000,
      isLoaded: this.audio !== undefined,
      loop: this.loopMode,
      didJustFinish: false,
      ...this.getPlayingFields(),
    };
  }

  set loop(loopMode) {
    this.loopMode = loopMode;
    this.emitStatus();
  }

  set playbackRate(rate) {
    this.assertAllocated();
    this.rate = rate;
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.shouldPlay = true;
    this.emitStatus();
  }

  pause() {
    const wasAudible = this.isAudible;
    this.shouldPlay = false;
    if (wasAudible) this.emitStatus();
  }

  add({ uri }) {
    this.uris.push(uri);
    if (this.uris.length === 1) this.openTrack(0);
    this.emitStatus();
  }

  async seekTo(seconds) {
    await Promise.resolve();
    this.positionMs = seconds * 1000;
    if (!this.isReleased) this.emitStatus();
  }

  setActiveForLockScreen(_isActive, metadata, options) {
    this.lockScreenMetadata = metadata;
    this.lockScreenOptions = options;
    this.registrationCount += 1;
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreenMetadata) this.lockScreenMetadata = metadata;
  }

  clearLockScreenControls() {
    this.lockScreenMetadata = null;
  }

  destroy() {
    this.clearLockScreenControls();
  }

  release() {
    this.isReleased = true;
  }

  pressNext() {
    if (this.index < this.uris.length - 1) this.skipTo(this.index + 1);
    else if (this.loopMode === "all") this.skipTo(0);
  }

  pressPrevious() {
    if (this.index > 0) this.skipTo(this.index - 1);
    else if (this.loopMode === "all") this.skipTo(this.uris.length - 1);
  }

  advanceTime(elapsedMs) {
    if (this.loadRemainingMs > 0) {
      this.loadRemainingMs -= elapsedMs;
      if (this.loadRemainingMs <= 0) this.loadTrack();
      return;
    }
    if (!this.isAudible) return;
    this.positionMs = Math.min(this.positionMs + elapsedMs * this.rate, this.durationMs);
    if (this.positionMs === this.durationMs) return this.endTrack();

    this.msSinceStatus += this.getStatusClockRate() * elapsedMs;
    if (this.msSinceStatus < this.updateInterval) return;
    this.msSinceStatus = 0;
    this.emitStatus();
  }

  openTrack(index) {
    Object.assign(this, { index, positionMs: 0, audio: undefined, isEnded: false });
    this.loadRemainingMs = LOAD_DURATION_MS;
  }

  loadTrack() {
    this.loadRemainingMs = 0;
    const audio = this.readUri(this.uris[this.index]);
    if (audio?.[0] !== 0xff) return this.failTrack();
    this.audio = audio;
    this.emitStatus();
  }

  removeTracks() {
    this.uris = [];
    this.openTrack(0);
    this.shouldPlay = false;
    this.loadRemainingMs = 0;
  }

  /** The status is captured now and delivered later, as across the native bridge. */
  emitStatus(overrides = {}) {
    const status = { ...this.currentStatus, ...overrides };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  assertAllocated() {
    if (this.isReleased) throw new Error("The playlist was used after release()");
  }
}
