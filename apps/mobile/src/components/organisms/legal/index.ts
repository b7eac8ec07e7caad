export { Article, type ArticleText } from './Article';
export { ContactCard } from './ContactCard';
