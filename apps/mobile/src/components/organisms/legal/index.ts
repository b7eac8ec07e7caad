export { Article, type ArticleText } from './Article';
export { ContactCard } from './ContactCard';
export { type Point, PointList } from './PointList';
