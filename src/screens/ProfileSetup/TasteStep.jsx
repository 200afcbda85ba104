import {useController} from 'react-hook-form';

import {Headline} from '../../components/Headline';
import {TasteFields} from '../../components/TasteFields';

export function TasteStep({form}) {
  const {field} = useController({control: form.control, name: 'taste'});
  return (
    <>
      <Headline
        title="What’s your kind of thing?"
        subtitle="Pick as much or as little as you like. You can change it later."
      />
      <TasteFields taste={field.value} onChange={field.onChange} />
    </>
  );
}
