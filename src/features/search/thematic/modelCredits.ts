import { collapseWhitespace } from '@/domain/text';

const OPENSTAX_TITLES = `American Government 4e; Anatomy and Physiology 2e; Astronomy 2e; Biology 2e;
  Biology for AP® Courses; Concepts of Biology; Business Ethics; College Success Concise; College
  Success; Preparing for College Success; Entrepreneurship; Introduction to Anthropology;
  Introduction to Business 2e; Introduction to Intellectual Property; Introduction to Philosophy;
  Introduction to Political Science; Introduction to Sociology 3e; Life, Liberty, and the Pursuit of
  Happiness; Lifespan Development; Microbiology; Nutrition for Nurses; Pharmacology for Nurses;
  Population Health for Nurses; Physics; Principles of Economics 3e; Principles of Macroeconomics
  3e; Principles of Macroeconomics for AP® Courses 2e; Principles of Microeconomics 3e; Principles
  of Microeconomics for AP® Courses 2e; Principles of Finance; Principles of Marketing;
  Organizational Behavior; Principles of Management; Psychology 2e; U.S. History; World History
  Volume 1, to 1500; World History Volume 2, from 1400; Writing Guide with Handbook.`;

const OPENSTAX_ATTRIBUTION = `The search model was trained in part on text from OpenStax textbooks,
  © Rice University and the other copyright holders named in each book, in editions licensed under
  CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). The text was excerpted and converted to
  plain text. Access for free at openstax.org. OpenStax does not endorse this app.`;

const OTHER_SOURCES = `Endleaf’s own search model learned from public-domain books, dictionaries and
  speeches, and from WordNet 3.1, © 2011 Princeton University, whose terms are under Licences.`;

/** The credits that the licences of the model's training text require. */
export const MODEL_CREDITS = [
  { title: 'Thematic search', text: OTHER_SOURCES },
  { title: 'OpenStax', text: OPENSTAX_ATTRIBUTION },
  { title: 'OpenStax textbooks used', text: OPENSTAX_TITLES },
].map(({ title, text }) => ({ title, text: collapseWhitespace(text) }));
