import { buildReviewsQuery } from '../../services/queries/ratings';
import { defineLiveList } from './resources';

export const reviewsResource = defineLiveList('reviews', buildReviewsQuery, { pageSize: 10 });
