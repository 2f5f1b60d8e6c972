import {ListGroup} from '../../components/ListGroup';
import {InfoRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {ASSET_LICENSES, PACKAGES_BY_LICENSE} from './licenses';

export function LicensesSheet({onClose}: {onClose: () => void}) {
  return (
    <Sheet
      title="Licenses"
      subtitle="Cuelight is built on these open works"
      isTall
      onClose={onClose}>
      <ListGroup>
        {ASSET_LICENSES.map(({name, credit}) => (
          <InfoRow key={name} title={name} description={credit} />
        ))}
        {Object.entries(PACKAGES_BY_LICENSE).map(([license, packageNames]) => (
          <InfoRow
            key={license}
            title={`${license} license`}
            description={packageNames.join('\n')}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
