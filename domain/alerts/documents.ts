/** routeAlerts/{userId}_{searchKey}: private to its owner, who has one per route and date. */
export interface RouteAlert {
  id: string;
  user_id: string;
  from_town: string;
  to_town: string;
  date: string;
  seats: number;
  /** Only women-only rides match. */
  women_only: boolean;
  /** Compared with a ride's `search_keys`. */
  search_key: string;
  notified_ride_ids: string[];
  /** The end of `date` in `from_town`. */
  due_at: number;
  created_at: number;
}

export interface AlertCollections {
  routeAlerts: RouteAlert;
}
