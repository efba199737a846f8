(voice_cmu_us_slt_arctic_hts)

;; About 155 words a minute. Slower speech is less intelligible.
(set! hts_engine_params (append hts_engine_params '(("-r" 0.72))))

(define (has_phonemes token) (not (equal? 0 (item.feat token "given_phonemes"))))

(set! expand_token token_to_words)
(define (token_to_words token name)
  (if (has_phonemes token) (list name) (expand_token token name)))

;; The lexicon is keyed by spelling and part of speech. The phonemes take the place of the
;; latter, so that one spelling can have several pronunciations. A token's punctuation is a word too.
(define (register_phonemes word)
  (let ((token (item.parent (item.relation word 'Token))))
    (if (and (has_phonemes token) (string-equal (item.name word) (item.name token)))
        (let ((phonemes (item.feat token "given_phonemes")))
          (item.set_feat word "pos" phonemes)
          (lex.add.entry
           (list (item.name word)
                 (intern phonemes)
                 (lex.syllabify.phstress (read-from-string (format nil "(%s)" phonemes)))))))))

;; `phoneme_strings` has one string, or nil, for each space-separated token of `text`.
;; Prints one line of phone:end_seconds pairs.
(define (synthesize text phoneme_strings wav_path)
  (let ((utterance (eval (list 'Utterance 'Text text))))
    (Initialize utterance)
    (Text utterance)
    (mapcar (lambda (token phonemes) (if phonemes (item.set_feat token "given_phonemes" phonemes)))
            (utt.relation.items utterance 'Token)
            phoneme_strings)
    (Token_POS utterance)
    (Token utterance)
    (POS utterance)
    (Phrasify utterance)
    (mapcar register_phonemes (utt.relation.items utterance 'Word))
    (Word utterance)
    (Pauses utterance)
    (Intonation utterance)
    (PostLex utterance)
    (Duration utterance)
    (Int_Targets utterance)
    (Wave_Synth utterance)
    (utt.save.wave utterance wav_path 'riff)
    (mapcar (lambda (segment) (format t "%s:%f " (item.name segment) (item.feat segment "end")))
            (utt.relation.items utterance 'Segment))
    (format t "\n")))
