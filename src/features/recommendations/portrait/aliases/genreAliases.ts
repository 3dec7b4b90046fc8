export const GENRE_ALIASES = {
  fiction: 'novel, novels',
  'literary-fiction': 'literary, literature, lit fic, booker, man booker, pulitzer, nobel prize',
  classics: 'classic, classic literature, modern classics, canon, western canon, great books',
  'contemporary-fiction':
    'contemporary, realistic fiction, modern fiction, womens fiction, slice of life',
  'historical-fiction':
    'historical, historical novel, period drama, hist fic, historic fiction, historical fic',
  fantasy:
    'fantasy fiction, dark fantasy, dragons, elves, fae, imaginary worlds, faeries, fairies, cosy fantasy, cozy fantasy, litrpg',
  'epic-fantasy':
    'high fantasy, heroic fantasy, sword and sorcery, worldbuilding, tolkien, grimdark, epic, middle earth',
  'urban-fantasy': 'contemporary fantasy, uf, pnr',
  supernatural:
    'paranormal, ghosts, vampires, werewolves, demons, occult, werewolf, angels, shapeshifters, shifters',
  'science-fiction':
    'sci fi, scifi, sf, speculative fiction, hard science fiction, aliens, sff, sf f, hard sf, hard sci fi, first contact, futuristic, the future, solarpunk',
  'space-opera':
    'starships, spaceships, interstellar war, military science fiction, star wars, galactic empire, space fleet',
  cyberpunk: 'virtual reality, hackers, cyberspace',
  'alternate-history': 'alternative history, alt history, counterfactual, steampunk',
  dystopia: 'dystopian, dystopias, utopia, surveillance state, orwellian',
  'post-apocalyptic':
    'apocalypse, apocalyptic, zombies, collapse of civilisation, end of the world',
  'magical-realism': 'magic realism, fabulism, surreal, surrealism',
  horror:
    'scary, creepy, spooky, terror, monsters, lovecraftian, halloween, cosmic horror, body horror, slasher',
  gothic: 'gothic fiction, macabre, haunted house, southern gothic',
  mystery:
    'mysteries, detective, detectives, whodunit, murder mystery, sleuth, whodunnit, locked room, golden age detective',
  'cosy-mystery': 'cozy mystery, cosy crime, cozy crime, amateur sleuth',
  crime:
    'crime fiction, noir, hardboiled, murder, police, heist, gangsters, mafia, serial killers, police procedural, kidnapping, assassins, criminals',
  thriller:
    'thrillers, suspense, page turner, gripping, conspiracy, techno thriller, terrorism, plot twists',
  'psychological-fiction':
    'psychological, psychological thriller, character study, paranoia, unreliable narrator',
  espionage: 'spy, spy fiction, secret agent, cia, spy thriller',
  romance:
    'romantic, rom com, romantic comedy, love story, slow burn, erotica, spicy, romantasy, chick lit, enemies to lovers, friends to lovers, love triangle, steamy, smut, erotic, sexy',
  adventure: 'action, quest, swashbuckling, treasure hunt',
  western: 'westerns, wild west, cowboys, frontier',
  humour: 'humor, funny, comedy, humorous, hilarious, witty, laughter',
  satire: 'satirical, parody, irony, black comedy, dark humour',
  experimental:
    'postmodernism, modernism, avant garde, metafiction, postmodern, stream of consciousness',
  'young-adult': 'ya, teen, teen fiction, new adult',
  childrens:
    'children, kids, kidlit, picture books, middle grade, juvenile, bedtime stories, chapter books, read aloud, preschool',
  'fairy-tales': 'fairy tale, fairytale, folk tales, folklore, fables',
  mythology: 'myth, myths, legends, greek mythology, norse mythology, retellings',
  poetry: 'poems, poets, verse, haiku',
  plays: 'drama, theatre, theater, playwright, tragedy, shakespeare',
  'short-stories': 'short story, short fiction, anthology, novella',
  'graphic-novels': 'graphic novel, comics, comic books, manga, superheroes, anime, sequential art',
  translated: 'translation, world literature, foreign literature',
  'non-fiction': 'nonfiction, non fic, nonfic, factual',
  essays: 'essay, criticism, cultural criticism, commentary',
  memoir: 'memoirs, autobiography, diaries, letters, true stories',
  biography: 'biographies, bio',
  'true-crime': 'real crime, cold cases, cults, fraud',
  journalism: 'reportage, reporters, news, media, current affairs, longform',
  'self-help':
    'self improvement, personal development, self development, motivation, advice, personal growth',
};
