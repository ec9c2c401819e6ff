import type { LegalPage } from './types';

export const PRIVACY: LegalPage = {
  title: 'Privacy',
  icon: 'lock-closed',
  summary:
    'You trust us with your face, your preferences and your neighbourhood. Here’s what we keep, who sees it, and for how long.',
  sections: [
    {
      icon: 'server',
      heading: 'What we keep',
      paragraphs: [
        'Your e-mail address, date of birth and a scrambled form of your password. Your profile, photos, intro, preferences, settings, time zone and rough location.',
        'What you do here: likes and passes, matches, messages, profiles you open, dates, ratings, blocks, reports, and when you were last active. Also an identifier for each phone you use and, if you subscribe, your store receipt. We never see your card.',
        'We use all this to run Second Take. The app has no advertising and no trackers.',
      ],
    },
    {
      icon: 'eye',
      heading: 'What other members see',
      paragraphs: [
        'Your name, age, gender, what you’re looking for, bio, interests, photos and intro, and your distance unless you hide it.',
        'They never see your e-mail address, birthday, preferences or position. Nobody learns that you liked them unless they like you too.',
        'Opening someone’s full profile counts as a view. Plus members see who viewed them in the last 30 days; everyone else sees only a number. Watching a card in Discover doesn’t count.',
      ],
    },
    {
      icon: 'location',
      heading: 'Your location',
      paragraphs: [
        'We round your position to a grid of about 1 km before saving it. The exact one is never stored or logged. You can type a city instead, and the app never follows you in the background.',
      ],
    },
    {
      icon: 'images',
      heading: 'Photos and video',
      paragraphs: [
        'We remove hidden details, such as where a file was made, and delete the original once it’s processed.',
        'Software on our own server looks for a face in your photos, to check the first one and to crop them well. It doesn’t work out who you are.',
      ],
    },
    {
      icon: 'chatbubbles',
      heading: 'Messages and ratings',
      paragraphs: [
        'Messages are stored on our server and aren’t end-to-end encrypted. Your match sees when you’re typing and when you’ve read theirs.',
        'Date ratings are private, even from moderators. Only if you both answer yes do we tell you both.',
      ],
    },
    {
      icon: 'layers',
      heading: 'How Discover is ordered',
      paragraphs: [
        'By how well your preferences fit, shared interests, how often someone likes people of your age and gender, how recently they were active, and distance.',
        'Several “Yes!” ratings give a profile a small lift. Other answers never lower it. Someone you rated “No way” isn’t shown to you again.',
      ],
    },
    {
      icon: 'flag',
      heading: 'Reports',
      paragraphs: [
        'A report keeps a copy of the reported profile, its photos and intro, and the last 50 messages between the two of you, for moderators to read. The copy is erased 90 days after the report is closed.',
      ],
    },
    {
      icon: 'mail',
      heading: 'E-mail',
      paragraphs: [
        'We send the codes you ask for. If you opt in, we also send at most one e-mail a day about unread activity, with no names or message text.',
      ],
    },
    {
      icon: 'trash',
      heading: 'Downloading and deleting',
      paragraphs: [
        'You can download your data, or delete your account, from the Me tab. An account whose address is never confirmed is erased after 24 hours.',
        'Deleting hides everything at once. Your photos and intro are erased straight away, and the rest within 30 days. Copies in reports stay as described above, but their photos and video go within those 30 days too.',
        'We keep a scrambled fingerprint of your address for those 30 days, and for longer if the account was suspended, on hold, under an open report or blocked by someone. It stops a suspended address from joining again, and carries holds, open reports and blocks over to a new account.',
      ],
    },
  ],
};
