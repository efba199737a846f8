import { PlaylistDouble } from "./PlaylistDouble";

const PREVIOUS_RESTART_THRESHOLD_MS = 3000;

export class AndroidPlaylistDouble extends PlaylistDouble {
  hasFailed = false;
  /** What `playing` was when the player was last ready. It is reported during buffering. */
  wasPlayingWhenReady = false;

  getPlayingFields() {
    const isBuffering = this.loadRemainingMs > 0;
    if (!isBuffering) this.wasPlayingWhenReady = this.isAudible;
    return { playing: this.wasPlayingWhenReady, isBuffering };
  }

  /** Status events come in wall time. */
  getStatusClockRate() {
    return 1;
  }

  skipTo(index) {
    if (!this.uris[index]) return;
    this.openTrack(index);
    this.emitStatus();
  }

  openTrack(index) {
    super.openTrack(index);
    if (this.hasFailed) this.loadRemainingMs = 0;
  }

  clear() {
    this.removeTracks();
    this.emitStatus({ didJustFinish: true });
    this.emitStatus();
  }

  pressPrevious() {
    if (this.positionMs > PREVIOUS_RESTART_THRESHOLD_MS) this.skipTo(this.index);
    else super.pressPrevious();
  }

  endTrack() {
    if (this.loopMode === "single") {
      this.positionMs = 0;
      this.emitStatus();
    } else if (this.index < this.uris.length - 1 || this.loopMode === "all") {
      this.openTrack((this.index + 1) % this.uris.length);
      this.loadTrack();
    } else {
      // shouldPlay stays true, so a later skip starts playback.
      this.isEnded = true;
      this.emitStatus({ didJustFinish: true });
    }
  }

  /** The player stays idle until it is recreated. */
  failTrack() {
    this.hasFailed = true;
    this.emitStatus({ error: { message: "Source error", code: 3003 } });
  }
}
