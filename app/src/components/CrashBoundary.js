import { Component } from 'react';
import { reportCrash } from '../services/crashReports';
import { Empty } from './States';

export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Empty
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved bills, and the bill that you were typing, are safe."
        action={{ label: 'Back to the start', onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
