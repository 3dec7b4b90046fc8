export const SUBJECT_ALIASES = {
  philosophy:
    'philosophical, philosophers, metaphysics, stoicism, logic, truth, wisdom, reason, epistemology, knowledge',
  existentialism:
    'existential, absurdism, nihilism, search for meaning, the absurd, meaning of life, meaning, purpose',
  ethics:
    'morality, moral philosophy, virtue, conscience, duty, morals, moral dilemmas, responsibility, integrity',
  religion:
    'faith, god, christianity, islam, judaism, bible, church, theology, atheism, christian, religious, jewish, catholicism, hinduism, prayer, belief',
  spirituality:
    'spiritual, buddhism, mindfulness, meditation, mysticism, taoism, the soul, zen, yoga',
  psychology:
    'psych, human behaviour, psychoanalysis, decision making, cognition, emotions, cognitive bias, cognitive biases, personality, dreams',
  neuroscience: 'brain, neurology, the mind, cognitive science, consciousness, perception',
  science: 'popular science, pop science, pop sci, scientists, chemistry, history of science',
  physics: 'quantum, relativity, particles',
  astronomy:
    'cosmology, the universe, astrophysics, planets, astronauts, spaceflight, black holes, galaxies',
  biology: 'evolution, genetics, darwin, microbes',
  mathematics: 'maths, math, numbers, probability, geometry, statistics, algebra, calculus',
  medicine:
    'medical, disease, hospitals, surgery, epidemics, public health, doctors, nurses, pandemics',
  health: 'fitness, diet, wellness, sleep, exercise, nutrition',
  technology:
    'tech, computers, programming, computer science, internet, engineering, software, coding',
  'artificial-intelligence': 'ai, robots, algorithms, automation, machine learning, androids',
  business:
    'entrepreneurship, marketing, companies, careers, work, innovation, startups, professional development',
  leadership: 'management, leaders, strategy, teamwork, negotiation',
  productivity: 'time management, habits, focus, discipline, procrastination',
  economics: 'economy, econ, capitalism, markets, trade',
  money: 'finance, personal finance, wealth, investment, banking, wall street',
  history: 'world history, civilisation, historians, social history, microhistory',
  politics:
    'political, government, political theory, elections, geopolitics, socialism, ideology, democracy, political science, political philosophy, marxism, liberalism, nationalism, diplomacy, international relations',
  society:
    'sociology, social science, culture, social commentary, community, conformity, social issues, pop culture, tradition',
  anthropology:
    'prehistory, human origins, ethnography, indigenous peoples, archaeology, native american',
  justice:
    'law, legal, lawyers, trial, injustice, social justice, human rights, punishment, courtroom, courtroom drama, prison',
  education: 'learning, teachers, pedagogy, studying',
  language: 'languages, linguistics, words, grammar, etymology',
  writing: 'writers, creative writing, storytelling',
  'books-about-books':
    'libraries, literary criticism, booksellers, bibliophilia, bookshops, bookstores, librarians, literary theory',
  creativity: 'imagination, creative process, inspiration',
  art: 'artists, art history, painting, photography, sculpture, beauty, aesthetics',
  design: 'architecture, graphic design, ux, urban planning, fashion, typography',
  music: 'musicians, rock and roll, opera, composers, songs, bands, jazz, classical music',
  film: 'cinema, movies, television, actors, screenwriting, celebrity, hollywood',
  food: 'cooking, cookbooks, cookery, recipes, chefs, wine, restaurants, baking',
  travel: 'travel writing, journeys, road trip, walking, wanderlust, travelogue, pilgrimage',
  nature:
    'nature writing, natural history, wilderness, outdoors, landscape, plants, gardens, trees, forests, rivers, mountains, gardening',
  environment: 'climate, ecology, conservation, sustainability, pollution',
  animals: 'wildlife, dogs, cats, horses, pets, birds, insects',
  sport:
    'sports, athletes, running, baseball, soccer, cricket, cycling, marathon, racing, football, tennis, boxing',
};
