export { searchText } from '@warehouse/core/search/search-text';
