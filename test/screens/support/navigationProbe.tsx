import { useContext } from 'react';

const navigationModule = jest.requireActual('@react-navigation/native');

let containerRef;

function NavigationProbe() {
  containerRef = useContext(navigationModule.NavigationContainerRefContext);
  return null;
}

/** The real container, with a child that exposes its ref to tests. */
export function ProbedNavigationContainer({ children, ...props }) {
  return (
    <navigationModule.NavigationContainer {...props}>
      {children}
      <NavigationProbe />
    </navigationModule.NavigationContainer>
  );
}

export function getNavigation() {
  return containerRef;
}
