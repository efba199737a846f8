import { PlaylistDouble } from "./PlaylistDouble";

export class IosPlaylistDouble extends PlaylistDouble {
  getPlayingFields() {
    return { playing: this.isAudible, isBuffering: this.audio === undefined };
  }

  /** Status events come in media time. */
  getStatusClockRate() {
    return this.rate;
  }

  skipTo(index) {
    if (!this.uris[index]) return;
    this.shouldPlay = this.isAudible;
    this.openTrack(this.index);
    this.emitStatus();
    this.openTrack(index);
    this.emitStatus();
  }

  clear() {
    this.removeTracks();
    this.emitStatus();
  }

  endTrack() {
    if (this.loopMode === "single") {
      this.emitStatus({ playing: false });
      this.positionMs = 0;
      this.emitStatus({ playing: false });
      this.emitStatus();
    } else if (this.index < this.uris.length - 1 || this.loopMode === "all") {
      this.openTrack((this.index + 1) % this.uris.length);
      this.emitStatus();
    } else {
      this.emitStatus({ playing: false });
      this.emitStatus({ playing: false, didJustFinish: true });
      // The queue is now empty, so play() has no effect until skipTo().
      Object.assign(this, { audio: undefined, positionMs: 0, shouldPlay: false, isEnded: true });
      this.emitStatus();
    }
  }

  /** There is no error event. */
  failTrack() {}
}
